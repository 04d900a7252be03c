import { Global, Module } from '@nestjs/common';
import { WatchCredentials } from './credentials';
import { FrameRoutes } from './frame-routes';
import { HandledFrames } from './handled-frames';
import { Handshakes } from './handshakes';
import { Presence } from './presence';
import { WatchLinkGateway } from './watch-link.gateway';
import { WatchLinks } from './watch-links';

@Global()
@Module({
  providers: [
    FrameRoutes,
    HandledFrames,
    Handshakes,
    Presence,
    WatchCredentials,
    WatchLinkGateway,
    WatchLinks,
  ],
  exports: [
    FrameRoutes,
    HandledFrames,
    Handshakes,
    WatchCredentials,
    WatchLinks,
  ],
})
export class WatchLinkModule {}
