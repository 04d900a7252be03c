import { Global, Module } from '@nestjs/common';
import { WatchCredentials } from './credentials';
import { FrameRoutes } from './frame-routes';
import { HandledFrames } from './handled-frames';
import { Presence } from './presence';
import { WatchLinkGateway } from './watch-link.gateway';
import { WatchLinks } from './watch-links';

@Global()
@Module({
  providers: [
    FrameRoutes,
    HandledFrames,
    Presence,
    WatchCredentials,
    WatchLinkGateway,
    WatchLinks,
  ],
  exports: [FrameRoutes, HandledFrames, WatchCredentials, WatchLinks],
})
export class WatchLinkModule {}
