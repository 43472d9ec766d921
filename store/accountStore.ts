import { create } from 'zustand';
import type { StoredSession } from '@/services/sessionStorage';

interface AccountState {
  /** Null for a visitor. */
  session: StoredSession | null;
}

export const useAccountStore = create<AccountState>(() => ({ session: null }));
