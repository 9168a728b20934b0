import { eq } from 'drizzle-orm';

import { photos, type PhotoState } from '../database/schema';
import type { QueryContext } from './queryContext';

/** Returns null for a photo that was neither saved with an entry nor downloaded. */
export async function getPhotoState(
  { db }: QueryContext,
  photoId: string,
): Promise<PhotoState | null> {
  const [photo] = await db
    .select({ state: photos.state })
    .from(photos)
    .where(eq(photos.id, photoId));
  return photo?.state ?? null;
}
