import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { z } from 'zod';
import appConfig from '@/app.json';

// Android cannot read back a row over 2 MB, and a UTF-16 code unit takes up to 3 bytes in UTF-8.
const MAX_CACHE_LENGTH = 600_000;

// A generated query key carries its route's access level as a tag.
const persistedKeySchema = z.object({ tags: z.tuple([z.enum(['public', 'optional', 'user'])]) });

// Staff routes return other people's details, which stay off the phone's disk.
function shouldDehydrateQuery(query: Query): boolean {
  return query.state.data !== undefined && persistedKeySchema.safeParse(query.queryKey[0]).success;
}

/** Stores the most recently fetched queries that fit in `MAX_CACHE_LENGTH`. */
function serializeCache(cache: PersistedClient): string {
  const newestFirst = [...cache.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries: typeof newestFirst = [];
  let totalLength = 0;
  for (const query of newestFirst) {
    const { length } = JSON.stringify(query);
    if (totalLength + length <= MAX_CACHE_LENGTH) {
      queries.push(query);
      totalLength += length;
    }
  }
  return JSON.stringify({ ...cache, clientState: { ...cache.clientState, queries } });
}

/** Keeps one account's query cache in AsyncStorage. `userId` is undefined for a visitor. */
export class QueryPersistence {
  private readonly persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'query-cache',
    serialize: serializeCache,
  });
  private unsubscribe: (() => void) | undefined;

  constructor(private readonly queryClient: QueryClient) {}

  /** Restores the stored cache if this account and this app version wrote it. */
  async restoreAccount(userId: string | undefined): Promise<void> {
    const options = this.buildOptions(userId);
    await persistQueryClientRestore(options).catch((error: unknown) => {
      console.warn('Discarded an unreadable query cache', error);
    });
    this.unsubscribe = persistQueryClientSubscribe(options);
  }

  /** Drops all cached data, in memory and on disk, and refetches what is on screen. */
  async switchAccount(userId: string | undefined): Promise<void> {
    this.stopSaving();
    this.queryClient.removeQueries({ type: 'inactive' });
    void this.queryClient.resetQueries();
    const options = this.buildOptions(userId);
    this.unsubscribe = persistQueryClientSubscribe(options);
    await persistQueryClientSave(options);
  }

  stopSaving(): void {
    this.unsubscribe?.();
  }

  private buildOptions(userId: string | undefined): PersistQueryClientOptions {
    return {
      queryClient: this.queryClient,
      persister: this.persister,
      maxAge: Infinity,
      buster: `${appConfig.expo.version}:${userId ?? 'visitor'}`,
      dehydrateOptions: { shouldDehydrateQuery },
    };
  }
}
