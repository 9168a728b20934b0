import { router } from 'expo-router';

export function getInviteLink(code: string): string {
  return `forecount://invite/${code}`;
}

export function openInvite(code?: string): void {
  router.navigate({ pathname: '/invite', params: code ? { code } : {} });
}
