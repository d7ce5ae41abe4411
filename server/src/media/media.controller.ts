import { Controller, Param, Req, Res } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { mediaApi } from '@shopbell/shared/api/media';
import { Access, type ShopCaller } from '../common/http/access';
import { CalledBy, Serves } from '../common/http/route';
import { encodeArtwork, encodePhoto } from './encode';
import { ImageStore } from './image-store';
import { readUpload } from './read-upload';

@Controller()
export class MediaController {
  constructor(private readonly images: ImageStore) {}

  @Serves(mediaApi.addPhoto, Access.shop('posts'))
  async addPhoto(@CalledBy() { shopId }: ShopCaller, @Req() request: FastifyRequest) {
    return this.images.add({ shopId }, await encodePhoto(await readUpload(request)));
  }

  @Serves(mediaApi.addArtwork, Access.agencyUser)
  async addArtwork(@CalledBy() { agencyId }: { agencyId: string }, @Req() request: FastifyRequest) {
    return this.images.add({ agencyId }, await encodeArtwork(await readUpload(request)));
  }

  @Serves(mediaApi.read, Access.anyone)
  async read(@Param('imageId') imageId: string, @Res({ passthrough: true }) reply: FastifyReply) {
    const { bytes, contentType } = await this.images.read(imageId);
    void reply.headers({
      'content-type': contentType,
      'cache-control': 'public, max-age=604800, immutable',
      'x-content-type-options': 'nosniff',
    });
    return bytes;
  }
}
