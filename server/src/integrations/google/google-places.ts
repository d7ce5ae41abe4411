import { Injectable } from '@nestjs/common';
import { DEEPEST_RANK } from '@shopbell/shared/api/diagnosis';
import { Settings } from '../../common/config/settings';
import { routed } from './addresses';
import { GoogleError } from './google-error';
import { pagesOf, type Paged } from './pages';
import { readFailure } from './read-failure';

interface LatLng {
  latitude?: number;
  longitude?: number;
}

interface PlaceSearch {
  textQuery: string;
  languageCode: string;
  regionCode?: string;
  centre?: LatLng;
}

interface WireResults extends Paged {
  places?: { id: string }[];
}

const PAGE_SIZE = 20;
const BIAS_METRES = 2000;

/** Google's public map data, read with the operator's key and not with a shop's tokens. */
@Injectable()
export class GooglePlaces {
  constructor(private readonly settings: Settings) {}

  get isConfigured(): boolean {
    return Boolean(this.settings.PLACES_API_KEY);
  }

  /** A business that only visits its customers has none. */
  async pinOf(placeId: string): Promise<LatLng | undefined> {
    return (await this.call<{ location?: LatLng }>(`places/${placeId}`, 'location')).location;
  }

  /** The place's position among the results, from 1. Null if it is not among them. */
  async rankOf(placeId: string, { centre, ...search }: PlaceSearch): Promise<number | null> {
    // Asking for more than ids would move the search to a paid tier.
    const read = (pageToken?: string) =>
      this.call<WireResults>('places:searchText', 'places.id,nextPageToken', {
        ...search,
        locationBias: centre && { circle: { center: centre, radius: BIAS_METRES } },
        includePureServiceAreaBusinesses: true,
        pageSize: PAGE_SIZE,
        pageToken,
      });
    const ids: string[] = [];
    for await (const page of pagesOf(read, DEEPEST_RANK / PAGE_SIZE)) {
      ids.push(...(page.places ?? []).map(({ id }) => id));
      if (ids.includes(placeId)) return ids.indexOf(placeId) + 1;
    }
    return null;
  }

  private async call<Answer>(path: string, fieldMask: string, body?: object): Promise<Answer> {
    const { PLACES_API_KEY, GOOGLE_TIMEOUT_MS } = this.settings;
    if (!PLACES_API_KEY) throw new GoogleError('operator', 'PLACES_API_KEY is not set');
    const response = await fetch(
      routed(`https://places.googleapis.com/v1/${path}`, this.settings),
      {
        method: body ? 'POST' : 'GET',
        headers: {
          'content-type': 'application/json',
          'x-goog-api-key': PLACES_API_KEY,
          'x-goog-fieldmask': fieldMask,
        },
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(GOOGLE_TIMEOUT_MS),
      },
    );
    if (!response.ok) throw await readFailure(response, false);
    return response.json() as Promise<Answer>;
  }
}
