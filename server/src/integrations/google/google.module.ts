import { Module } from '@nestjs/common';
import { GoogleLocations } from './google-locations';
import { GoogleOAuth } from './google-oauth';
import { GoogleReviews } from './google-reviews';
import { GoogleTransport } from './google-transport';

const clients = [GoogleTransport, GoogleOAuth, GoogleLocations, GoogleReviews];

@Module({ providers: clients, exports: clients })
export class GoogleModule {}
