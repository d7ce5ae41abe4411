import type { WireListing } from '../../../../server/src/integrations/google/listing-fields';
import { categoriesIn } from '../categories';
import type { FakeLocation } from '../directory';
import type { FakeGoogle } from '../fake-google';
import { invalidArgument } from '../google-refusal';
import { listingOf, merchantView, publicView } from '../listing';
import { faultIn, refusal } from '../listing-rules';
import { masking } from '../read-mask';

interface LocationRequest {
  Params: { id: string };
  Querystring: { readMask?: string; updateMask?: string };
  Body: WireListing;
}

const LOCATION = '/mybusinessbusinessinformation.googleapis.com/v1/locations/:id';
const PATCHED_WHOLE = /\b(phoneNumbers|categories)\./;

const maskOf = (parts: WireListing) => Object.keys(parts).join(',') || undefined;

export function addRoutes(google: FakeGoogle): void {
  google.server.get<LocationRequest>(LOCATION, request => {
    const [id = '', verb] = request.params.id.split(':');
    const location = google.openLocation(request, id);
    const mask = masking(request.query.readMask);
    if (verb !== 'getGoogleUpdated') return mask(merchantView(location));

    const { googleEdits, beforeReview } = listingOf(location);
    return {
      location: mask(publicView(location)),
      // An edit under review differs from what the public sees too.
      diffMask: maskOf({ ...googleEdits, ...beforeReview }),
      pendingMask: maskOf(beforeReview),
    };
  });

  google.server.patch<LocationRequest>(LOCATION, request => {
    const location = google.openLocation(request, request.params.id);
    const { updateMask } = request.query;
    if (!updateMask || PATCHED_WHOLE.test(updateMask)) {
      throw invalidArgument('update_mask', 'Invalid field mask provided');
    }
    edit(location, updateMask, withCategoryNamed(request.body, location));
    return merchantView(location);
  });
}

/** Google goes by a category's id, and supplies the name itself. */
function withCategoryNamed(body: WireListing, { language }: FakeLocation): WireListing {
  if (!body.categories) return body;
  const id = body.categories.primaryCategory?.name;
  const primaryCategory = categoriesIn(language).find(({ name }) => name === id);
  if (!primaryCategory) throw refusal('INVALID_CATEGORY');
  return { ...body, categories: { ...body.categories, primaryCategory } };
}

function edit(location: FakeLocation, updateMask: string, body: WireListing): void {
  const listing = listingOf(location);
  const parts = updateMask.split(',').map(path => path.replace(/\..*/, '') as keyof WireListing);
  const masked = (from: WireListing) => Object.fromEntries(parts.map(part => [part, from[part]]));
  const own = { ...listing.own, ...masked(body) };
  const reason = listing.refuseEdits ?? faultIn(own);
  if (reason) throw refusal(reason);

  if (listing.holdEdits) Object.assign(listing.beforeReview, masked(publicView(location)));
  for (const part of parts) delete listing.googleEdits[part];
  listing.own = own;
  listing.writes.push(updateMask);
}
