import { z } from 'zod';
import { authRoutes } from './auth';
import { companyRoutes } from './company';
import { documentRoutes } from './documents';
import { postingRoutes } from './postings';
import { reportRoutes } from './reports';
import type { Route } from './route';
import { userRoutes } from './users';

/** Names the service, so that a captive portal's 200 is not taken for our server. */
const aliveSchema = z.object({ service: z.literal('dockbeam') });

export const routes = {
  health: { method: 'GET', path: '/health', summary: 'The process is up', access: 'anyone', response: aliveSchema },
  ready: {
    method: 'GET',
    path: '/ready',
    summary: 'The database answers and the server is not shutting down',
    access: 'anyone',
    response: aliveSchema,
  },
  ...authRoutes,
  ...companyRoutes,
  ...userRoutes,
  ...documentRoutes,
  ...postingRoutes,
  ...reportRoutes,
} as const satisfies Record<string, Route>;

export type Routes = typeof routes;
export type RouteName = keyof Routes;
type Part<Name extends RouteName> = keyof Routes[Name] & ('params' | 'query' | 'headers' | 'body');

/** What a caller sends. */
export type RouteRequest<Name extends RouteName> = { [Key in Part<Name>]: z.input<Routes[Name][Key]> };
/** What a handler gets, after validation. */
export type ParsedRequest<Name extends RouteName> = { [Key in Part<Name>]: z.output<Routes[Name][Key]> };
export type RouteResponse<Name extends RouteName> = z.output<Routes[Name]['response']>;
