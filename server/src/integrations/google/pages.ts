export interface Paged {
  nextPageToken?: string;
}

/** Follows one of Google's lists. A page is asked for only once the one before it has been used. */
export async function* pagesOf<Page extends Paged>(
  read: (pageToken?: string) => Promise<Page>,
  mostPages = Infinity,
): AsyncGenerator<Page> {
  let pageToken: string | undefined;
  for (let count = 0; count < mostPages; count++) {
    const page = await read(pageToken);
    yield page;
    pageToken = page.nextPageToken;
    if (!pageToken) return;
  }
}
