import { LANGUAGES } from '@mitaine/contract';
import { createParamDecorator } from '@nestjs/common';
import type { Request } from 'express';

/** The language for a page whose reader we do not know. */
export const BrowserLanguage = createParamDecorator(
  (_: unknown, context) =>
    context
      .switchToHttp()
      .getRequest<Request>()
      .acceptsLanguages(...LANGUAGES) || 'fr',
);
