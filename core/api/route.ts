import type { z } from 'zod';

/** One route of the API. The server's validation and access checks, the app's client and OpenAPI all come from it. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  access: 'anyone' | 'signedIn' | 'supervisor';
  params?: z.ZodObject;
  query?: z.ZodObject;
  headers?: z.ZodObject;
  body?: z.ZodType;
  response: z.ZodType;
}
