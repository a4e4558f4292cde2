import type { ErpCredentials } from '../domain/erpConnection';
import type { HttpClient } from '../platform/http/types';

export interface TransportOptions {
  httpClient: HttpClient;
  credentials: ErpCredentials;
  /** Cancels every request of the transport. */
  signal?: AbortSignal;
}

export interface MethodCall {
  model: string;
  method: string;
  /** /jsonrpc sends these values in this order, and JSON-2 sends them under these names. */
  positionalArguments?: Record<string, unknown>;
  keywordArguments?: Record<string, unknown>;
}

export interface Transport {
  fetchUserId: () => Promise<number>;
  /** Each call is one transaction in Odoo. */
  callMethod: (call: MethodCall) => Promise<unknown>;
}
