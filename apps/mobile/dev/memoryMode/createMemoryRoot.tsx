import type { SqliteConnection } from '@forecount/offline-store';
import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createRoot } from '@/createRoot';
import { type DatabaseService, openDatabase } from '@/services/database';
import type { DeviceServices } from '@/services/deviceServices';
import { getWorkspaceId } from '@/workspace/workspaceId';

import { MemoryServer } from '../memoryServer';
import { seedMemoryServer } from './seedMemoryServer';
import { ServerModeControl } from './ServerModeControl';

/** A reload empties the server, so the device's databases must not outlive it. */
function createMemoryDatabases(): DatabaseService {
  const connections = new Map<string, SqliteConnection>();
  return {
    async openDatabase(fileName) {
      const connection =
        connections.get(fileName) ??
        (await openDatabase(':memory:', { useNewConnection: true }));
      connections.set(fileName, connection);
      return { ...connection, close: async () => {} };
    },
    async deleteDatabase(fileName) {
      await connections.get(fileName)?.close();
      connections.delete(fileName);
    },
  };
}

/** Returns the app connected to an in-memory server, above its mode control. */
export function createMemoryRoot(services: DeviceServices): ComponentType {
  const server: MemoryServer = new MemoryServer({
    readUploadedFile: ({ userId, organisationId, photoId }) =>
      services
        .openPhotoFiles(
          getWorkspaceId(server.getUser(userId).identityKey, organisationId),
        )
        .readPhoto(photoId),
  });
  const seeding = seedMemoryServer(server);
  const Root = createRoot({
    ...services,
    database: createMemoryDatabases(),
    async fetch(input, init) {
      await seeding;
      return server.fetch(input, init);
    },
  });

  return function MemoryRoot(): ReactNode {
    return (
      <View style={StyleSheet.absoluteFill}>
        <Root />
        <ServerModeControl server={server} />
      </View>
    );
  };
}
