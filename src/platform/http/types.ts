export interface HttpRequest {
  method: 'GET' | 'POST';
  url: string;
  headers?: Record<string, string>;
  /** Sent as JSON. */
  body?: unknown;
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  /** The parsed JSON, or the text of a body that is not JSON. */
  body: unknown;
}

export interface HttpClient {
  /** Resolves for every status and never follows a redirect. Rejects with an `AppError` when no response arrives. */
  sendRequest: (request: HttpRequest) => Promise<HttpResponse>;
}
