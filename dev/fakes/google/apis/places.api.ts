import { isDeepStrictEqual } from 'node:util';
import type { FastifyRequest } from 'fastify';
import { DEEPEST_RANK } from '@shopbell/shared/api/diagnosis';
import type { FakeLocation } from '../directory';
import type { FakeGoogle } from '../fake-google';
import { GoogleRefusal, notFound } from '../google-refusal';
import { pinOf, presenceOf, rankFor } from '../map-search';
import { pageOf, type PagingQuery } from '../paging';
import { masking } from '../read-mask';
import { wireLocation } from '../wire-location';

interface SearchBody extends PagingQuery {
  textQuery: string;
  locationBias?: { circle: { center: object } };
}

const placeIdOf = (location: FakeLocation) => wireLocation(location).metadata.placeId;

const shownPin = (location: FakeLocation) =>
  presenceOf(location).hasPin ? pinOf(location) : undefined;

function admit({ headers }: FastifyRequest) {
  if (!headers['x-goog-api-key'])
    throw new GoogleRefusal(403, 'The request is missing a valid API key.');
  return masking(headers['x-goog-fieldmask']?.toString());
}

export function addRoutes({ server, directory }: FakeGoogle): void {
  const locations = () => [...directory.locations.values()];

  server.get<{ Params: { placeId: string } }>(
    '/places.googleapis.com/v1/places/:placeId',
    request => {
      const mask = admit(request);
      const location = locations().find(each => placeIdOf(each) === request.params.placeId);
      if (!location) throw notFound();
      return mask({ id: placeIdOf(location), location: shownPin(location) });
    },
  );

  server.post<{ Body: SearchBody }>('/places.googleapis.com/v1/places::searchText', request => {
    const mask = admit(request);
    const { textQuery, locationBias } = request.body;
    const results = Array.from({ length: DEEPEST_RANK }, (_, place) => ({
      id: `ChIJrival${place}`,
    }));
    const nearby = locations().filter(each =>
      isDeepStrictEqual(shownPin(each), locationBias?.circle.center),
    );
    for (const location of nearby) {
      const rank = rankFor(location, textQuery);
      if (rank) results[rank - 1] = { id: placeIdOf(location) };
    }
    const { items, nextPageToken } = pageOf(results, request.body, { usual: 20, most: 20 });
    return mask({ places: items, nextPageToken });
  });
}
