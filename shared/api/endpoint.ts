import type { ClassConstructor } from 'class-transformer';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/**
 * One route of the API. The server serves it and the app calls it from this one declaration.
 * The input is the query string of a GET and the JSON body of anything else.
 */
export interface Endpoint<Path extends string = string, Input = unknown, Output = unknown> {
  method: Method;
  path: Path;
  status: number;
  input?: ClassConstructor<Input>;
  /** Never set: it only carries the type of the answer. */
  output?: Output;
}

export type InputOf<E> = E extends Endpoint<string, infer Input, unknown> ? Input : never;
export type OutputOf<E> = E extends Endpoint<string, unknown, infer Output> ? Output : never;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>;

/** Everything that a call needs, in one object: the path's parameters and the input's fields. */
export type ArgumentsOf<E extends Endpoint> = ParamsOf<E> & InputOf<E>;

function declare(method: Method) {
  return <Path extends string, Input = unknown>(path: Path, input?: ClassConstructor<Input>) => {
    const answering =
      (status: number) =>
      <Output = void>(): Endpoint<Path, Input, Output> => ({ method, path, status, input });
    return { returns: answering(200), creates: answering(201), returnsNothing: answering(204) };
  };
}

export const get = declare('GET');
export const post = declare('POST');
export const put = declare('PUT');
export const patch = declare('PATCH');
export const remove = declare('DELETE');

/** A POST whose body is the bytes of `file`, in place of JSON. */
export const upload = <Path extends string>(path: Path) => post<Path, { file: Blob }>(path);

/** Splits a call's arguments into the URL and what is left to send as its input. */
export function fillPath(path: string, args: object): { url: string; input: object } {
  const input: Record<string, unknown> = { ...args };
  const url = path.replace(/:(\w+)/g, (_, name: string) => {
    const value = String(input[name]);
    delete input[name];
    return encodeURIComponent(value);
  });
  return { url, input };
}
