import { Module } from '@nestjs/common';
import { ShopsModule } from '../shops/shops.module';
import { ListingFacts } from './listing-facts';

@Module({ imports: [ShopsModule], providers: [ListingFacts], exports: [ListingFacts] })
export class ListingModule {}
