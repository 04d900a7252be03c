import type { Span } from './silence-rule';

export interface SilenceTables {
  listeningSpans: Span;
}
