import { Injectable } from '@nestjs/common';
import { idIn, v4LocationUrl } from './addresses';
import type { LocationAccess } from './google-access';
import { isGoogleProblem } from './google-error';
import { GoogleTransport } from './google-transport';

export interface GooglePost {
  externalId: string;
  text: string;
  isRejected: boolean;
  url: string | null;
  imageUrl: string | null;
  createdAt: Date;
}

export interface GooglePostContent {
  text: string;
  imageUrl: string | null;
}

export interface WirePost {
  name: string;
  state?: string;
  summary?: string;
  searchUrl?: string;
  media?: { googleUrl?: string }[];
  createTime: string;
}

interface WirePage {
  localPosts?: WirePost[];
}

const postsUrl = (access: LocationAccess) => `${v4LocationUrl(access)}/localPosts`;
const postUrl = (access: LocationAccess, externalId: string) =>
  `${postsUrl(access)}/${encodeURIComponent(externalId)}`;

const readPost = (post: WirePost): GooglePost => ({
  externalId: idIn(post.name),
  text: post.summary ?? '',
  isRejected: post.state === 'REJECTED',
  url: post.searchUrl ?? null,
  imageUrl: post.media?.[0]?.googleUrl ?? null,
  createdAt: new Date(post.createTime),
});

const toWire = ({ text, imageUrl }: GooglePostContent) => ({
  summary: text,
  media: imageUrl ? [{ mediaFormat: 'PHOTO', sourceUrl: imageUrl }] : [],
});

@Injectable()
export class GooglePosts {
  constructor(private readonly transport: GoogleTransport) {}

  async listAll(access: LocationAccess): Promise<GooglePost[]> {
    const pages = this.transport.readPages<WirePage>(access, postsUrl(access), { pageSize: 100 });
    const posts: GooglePost[] = [];
    for await (const page of pages) posts.push(...(page.localPosts ?? []).map(readPost));
    return posts;
  }

  async exists(access: LocationAccess, externalId: string): Promise<boolean> {
    return this.finds(access, this.transport.read(access, postUrl(access, externalId)));
  }

  /** Not idempotent: each call that arrives makes a post. */
  async create(
    access: LocationAccess,
    content: GooglePostContent,
    languageCode: string,
  ): Promise<GooglePost> {
    const body = { topicType: 'STANDARD', languageCode, ...toWire(content) };
    return readPost(
      await this.transport.send(access, { method: 'POST', url: postsUrl(access), body }),
    );
  }

  async update(
    access: LocationAccess,
    externalId: string,
    content: GooglePostContent,
    { withImage }: { withImage: boolean },
  ): Promise<GooglePost> {
    return readPost(
      await this.transport.send(access, {
        method: 'PATCH',
        url: postUrl(access, externalId),
        query: { updateMask: withImage ? 'summary,media' : 'summary' },
        body: toWire(content),
      }),
    );
  }

  /** A post that is gone already counts as deleted. */
  async delete(access: LocationAccess, externalId: string): Promise<void> {
    const url = postUrl(access, externalId);
    await this.finds(access, this.transport.send(access, { method: 'DELETE', url }));
  }

  /** A whole location can give stray 404s, so one is believed only while listing works. */
  private async finds(access: LocationAccess, call: Promise<unknown>): Promise<boolean> {
    try {
      await call;
      return true;
    } catch (error) {
      if (!isGoogleProblem(error, 'not_found')) throw error;
      await this.transport.read(access, postsUrl(access), { pageSize: 1 });
      return false;
    }
  }
}
