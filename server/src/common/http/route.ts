import {
  applyDecorators,
  createParamDecorator,
  HttpCode,
  RequestMapping,
  RequestMethod,
  SetMetadata,
  type ExecutionContext,
} from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import type { Endpoint } from '@shopbell/shared/api/endpoint';
import type { AccessRule } from './access';
import { readInput } from './read-input';
import { readQuery } from './read-query';

/**
 * `ai` calls a model, `credentials` checks a password or code, `mail` writes to an address, and
 * `survey` stores what a guest sends.
 */
export type RateTier = 'ai' | 'credentials' | 'mail' | 'survey';

interface RouteDeclaration {
  endpoint: Endpoint;
  access: AccessRule;
  rate?: RateTier;
}

const DECLARATION = Symbol('route');

type HandlerDecorator<Output> = <Handler extends (...args: never[]) => Output | Promise<Output>>(
  target: object,
  method: string,
  descriptor: TypedPropertyDescriptor<Handler>,
) => void;

/** Binds a handler to an endpoint of the contract. A handler without this is refused to everyone. */
export function Serves<Output>(
  endpoint: Endpoint<string, unknown, Output>,
  access: AccessRule,
  { rate }: { rate?: RateTier } = {},
): HandlerDecorator<Output> {
  return applyDecorators(
    RequestMapping({ method: RequestMethod[endpoint.method], path: endpoint.path }),
    HttpCode(endpoint.status),
    SetMetadata<symbol, RouteDeclaration>(DECLARATION, { endpoint, access, rate }),
  );
}

export const declarationOf = (handler: object) =>
  Reflect.getOwnMetadata(DECLARATION, handler) as RouteDeclaration | undefined;

export const requestOf = (context: ExecutionContext) => context.getArgByIndex<FastifyRequest>(0);

declare module 'fastify' {
  interface FastifyRequest {
    /** Kept for the handler, since a guard may have read it first. */
    checkedInput?: unknown;
  }
}

export function inputOf(context: ExecutionContext): unknown {
  const endpoint = declarationOf(context.getHandler())?.endpoint;
  if (!endpoint?.input) return undefined;
  const request = requestOf(context);
  request.checkedInput ??=
    request.method === 'GET'
      ? readQuery(endpoint.path, endpoint.input, request.query)
      : readInput(endpoint.input, request.body ?? {});
  return request.checkedInput;
}

/** The endpoint's input, tidied and checked. */
export const Input = createParamDecorator((_, context) => inputOf(context));

/** The `Caller`, or the `ShopCaller` on a route with a shop rule. */
export const CalledBy = createParamDecorator((_, context) => requestOf(context).caller);
