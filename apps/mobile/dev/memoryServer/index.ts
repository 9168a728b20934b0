export { MemoryServer, SERVER_MODES, type ServerMode } from './MemoryServer';
