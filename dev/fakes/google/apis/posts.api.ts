import type { FastifyRequest } from 'fastify';
import { countCharacters } from '@shopbell/shared/text';
import type { WirePost } from '../../../../server/src/integrations/google/google-posts';
import type { FakeGoogle } from '../fake-google';
import { GoogleRefusal, invalidArgument, notFound } from '../google-refusal';
import { pageOf, type PagingQuery } from '../paging';
import { postsOf, type FakePost } from '../post-board';

interface PostBody {
  topicType?: string;
  summary?: string;
  media?: { mediaFormat?: string; sourceUrl: string }[];
}

interface PostRoute {
  Params: { accountId: string; locationId: string; postId: string };
  Querystring: PagingQuery & { updateMask?: string };
  Body: PostBody;
}

type PostRequest = FastifyRequest<PostRoute>;

const POSTS = '/mybusiness.googleapis.com/v4/accounts/:accountId/locations/:locationId/localPosts';

export function addRoutes(google: FakeGoogle): void {
  const { server, clock } = google;

  server.get<PostRoute>(POSTS, request => {
    const listed = boardOf(google, request)
      .list()
      .filter(post => !post.skipped)
      .reverse();
    const { items, nextPageToken } = pageOf(listed, request.query, { usual: 20, most: 100 });
    return { localPosts: items?.map(post => wirePost(request, post)), nextPageToken };
  });

  server.post<PostRoute>(POSTS, async request => {
    const board = boardOf(google, request);
    if (!request.body.topicType) throw invalidArgument('topic_type', 'A topic type is required.');
    const content = { summary: summaryIn(request.body), imageUrl: await fetchPhoto(request.body) };
    const post = board.add(
      { ...content, state: board.rejecting ? 'REJECTED' : 'LIVE' },
      clock.now(),
    );
    return wirePost(request, board.rejecting ? post : { ...post, state: 'PROCESSING' });
  });

  server.get<PostRoute>(`${POSTS}/:postId`, request => wirePost(request, postOf(google, request)));

  server.patch<PostRoute>(`${POSTS}/:postId`, async request => {
    const post = postOf(google, request);
    const mask = request.query.updateMask?.split(',');
    if (!mask) throw invalidArgument('update_mask', 'An update mask is required.');
    if (mask.includes('media')) post.imageUrl = await fetchPhoto(request.body);
    if (mask.includes('summary')) post.summary = summaryIn(request.body);
    if (boardOf(google, request).rejecting) post.state = 'REJECTED';
    return wirePost(request, post);
  });

  server.delete<PostRoute>(`${POSTS}/:postId`, request => {
    postOf(google, request).deleted = true;
    return {};
  });
}

const boardOf = (google: FakeGoogle, request: PostRequest) =>
  postsOf(google.openLocation(request, request.params.locationId, request.params.accountId));

function postOf(google: FakeGoogle, request: PostRequest): FakePost {
  const post = boardOf(google, request)
    .list()
    .find(({ externalId }) => externalId === request.params.postId);
  if (!post) throw notFound();
  return post;
}

function summaryIn({ summary = '' }: PostBody): string {
  if (countCharacters(summary) > 1500) throw invalidArgument('summary', 'The summary is too long.');
  return summary;
}

async function fetchPhoto({ media: [photo] = [] }: PostBody): Promise<string | undefined> {
  if (!photo) return undefined;
  if (!photo.mediaFormat) throw invalidArgument('media.media_format', 'A format is required.');
  const size = await fetch(photo.sourceUrl).then(
    async response => (await response.blob()).size,
    () => 0,
  );
  if (size >= 10_240) return photo.sourceUrl;
  throw new GoogleRefusal(400, 'Request contains an invalid argument.', [
    {
      '@type': 'type.googleapis.com/google.mybusiness.v4.ValidationError',
      errorDetails: [{ code: 1000, message: 'Fetching image failed.', value: photo.sourceUrl }],
    },
  ]);
}

function wirePost({ params }: PostRequest, post: FakePost): WirePost {
  const { externalId, summary, state, imageUrl, createdAt } = post;
  return {
    name: `accounts/${params.accountId}/locations/${params.locationId}/localPosts/${externalId}`,
    state,
    summary: summary || undefined,
    media: imageUrl ? [{ googleUrl: imageUrl }] : undefined,
    searchUrl:
      state === 'LIVE'
        ? `https://local.google.com/place?id=${params.locationId}&use=posts&lpsid=${externalId}`
        : undefined,
    createTime: new Date(createdAt).toISOString(),
  };
}
