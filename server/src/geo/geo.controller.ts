import {
  PlaceSearchDto,
  SurroundingsQueryDto,
  type FoundPlace,
  type Surroundings,
} from '@mitaine/contract';
import { Controller, Get, Query } from '@nestjs/common';
import { found } from '../http/refusal';
import { SearchService } from './search.service';
import { SurroundingsService } from './surroundings.service';

@Controller('geo')
export class GeoController {
  constructor(
    private readonly places: SearchService,
    private readonly surroundings: SurroundingsService,
  ) {}

  @Get('search')
  search(@Query() { q, near }: PlaceSearchDto): Promise<FoundPlace[]> {
    return this.places.search(q, near);
  }

  @Get('reverse')
  async reverse(@Query() { at }: SurroundingsQueryDto): Promise<Surroundings> {
    const [around] = await this.surroundings.describe([at]);
    return found(around);
  }
}
