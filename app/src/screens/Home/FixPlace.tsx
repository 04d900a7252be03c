import type { Position } from '@mitaine/contract';
import { AppText } from '../../components/AppText';
import { useFormat } from '../../hooks/useFormat';
import { useSurroundings } from '../../hooks/useGeo';

/** Holds the line's room, so that the card does not jump at each fix. */
const BLANK = '\u00A0';

/** Where the marker is, in words, when no zone says it. */
export function FixPlace({ position }: { position: Position }) {
  const format = useFormat();
  const { near, locality, isPending } = useSurroundings(position);
  const spot = [locality, format.coordinates(position)];
  return (
    <AppText variant="detail" color="textSecondary">
      {isPending ? BLANK : (near ?? spot.filter(Boolean).join(' · '))}
    </AppText>
  );
}
