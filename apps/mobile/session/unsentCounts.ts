import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type CountsByWorkspaceId = Record<string, number>;

/** The pending and failed entries of each workspace, readable while its database is closed. */
export const useUnsentCounts = create<CountsByWorkspaceId>()(
  persist((): CountsByWorkspaceId => ({}), {
    name: 'unsentCounts',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setUnsentCount(workspaceId: string, count: number): void {
  const { [workspaceId]: previousCount = 0, ...otherCounts } =
    useUnsentCounts.getState();
  if (count !== previousCount) {
    useUnsentCounts.setState(
      count === 0 ? otherCounts : { ...otherCounts, [workspaceId]: count },
      true,
    );
  }
}
