export type SunmiStatus = 'ready' | 'out_of_paper' | 'cover_open' | 'overheated';

/** The print service of a Sunmi device's built-in printer. */
export interface SunmiTransport {
  isAvailable(): Promise<boolean>;
  /** Binds the service unless it is bound already. */
  connect(): Promise<void>;
  /** The status that the service last broadcast, or `ready` before the first broadcast. */
  getStatus(): Promise<SunmiStatus>;
  /** Resolves when the service has queued the bytes. */
  write(bytes: Uint8Array): Promise<void>;
}
