/** Connectivity state and the model download, the app's only network call. */
import type { Unsubscribe } from './subscription';

export type NetworkType = 'wifi' | 'cellular' | 'none';

export interface NetworkStatus {
  type: NetworkType;
  /** True for a hotspot, a metered Wi-Fi network or Low Data Mode. */
  isMetered: boolean;
}

export interface NetworkGate {
  getStatus(): Promise<NetworkStatus>;
  addChangeListener(listener: (status: NetworkStatus) => void): Unsubscribe;
}

export interface RangeRequest {
  url: string;
  firstByte: number;
  /** Inclusive, as in the Range header. */
  lastByte: number;
  /** Replaced by the response body. */
  destinationPath: string;
  /** The request fails when no byte arrives for this long. */
  stallTimeoutMs: number;
  signal: AbortSignal;
}

export interface RangeResponse {
  statusCode: number;
  /** The Content-Range header, or null when it is absent or unavailable. */
  contentRange: string | null;
}

export interface RangeDownloader {
  /**
   * Follows redirects and resolves for every HTTP status. Rejects when the
   * connection drops or stalls, or when `signal` aborts.
   */
  downloadRange(request: RangeRequest): Promise<RangeResponse>;
}
