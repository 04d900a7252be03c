import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module';
import { WatchesModule } from '../watches/watches.module';
import { PairingController } from './pairing.controller';
import { PairingRepository } from './pairing.repository';
import { PairingService } from './pairing.service';

@Module({
  imports: [UsersModule, WatchesModule],
  controllers: [PairingController],
  providers: [PairingRepository, PairingService],
})
export class PairingModule {}
