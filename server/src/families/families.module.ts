import { Global, Module } from '@nestjs/common';
import { FamiliesRepository } from './families.repository';

@Global()
@Module({ providers: [FamiliesRepository], exports: [FamiliesRepository] })
export class FamiliesModule {}
