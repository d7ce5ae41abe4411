import { randomUUID } from 'node:crypto';

export const audiences = {
  anyone: ['GET /images/:imageId'],
  posts: ['POST /shops/:shopId/images'],
  agencyUsers: ['POST /agency/images'],
};

export const addSubjects = () => ({ imageId: randomUUID() });
