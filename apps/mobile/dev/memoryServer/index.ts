export {
  MemoryServer,
  SERVER_MODES,
  SLOW_RESPONSE_DELAY_MS,
  type ServerMode,
} from './MemoryServer';
export type { Identity, MemoryServerOptions } from './ServerState';
