import type { ParsedRequest, RouteName, RouteResponse, Routes } from '@dockbeam/core/api/routes';
import type { CallerContext, Context } from '../context';
import type { WithRawJson } from './raw-json';

export type Handler<Name extends RouteName> = (
  context: Routes[Name]['access'] extends 'anyone' ? Context : CallerContext,
  request: ParsedRequest<Name>,
) => Promise<WithRawJson<RouteResponse<Name>>>;

export type Handlers<Names extends RouteName = RouteName> = { [Name in Names]: Handler<Name> };
