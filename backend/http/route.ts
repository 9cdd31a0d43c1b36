import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Schema } from 'yup';
import type { Services } from '../services';
import { parseInput } from './input';

interface SignedIn {
  userId: string;
  deviceId: string;
  /** A therapist's own user id, or that of the patient's therapist. */
  therapistId: string;
}

export interface TherapistCaller extends SignedIn {
  role: 'therapist';
}

export interface PatientCaller extends SignedIn {
  role: 'patient';
  patientId: string;
}

export type Caller = TherapistCaller | PatientCaller;

interface CallerByAccess {
  anyone: null;
  therapist: TherapistCaller;
  patient: PatientCaller;
  both: Caller;
}

export type Access = keyof CallerByAccess;
type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

type ParamName<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamName<Tail>
    : Rest
  : never;

interface Exchange<Who> {
  services: Services;
  caller: Who;
  request: FastifyRequest;
  reply: FastifyReply;
}

interface Address<Path extends string, Who extends Access> {
  method: Method;
  path: Path;
  access: Who;
  /** For JSON bodies; `LIMITS.bodyBytes` where left out. */
  bodyLimit?: number;
}

interface Definition<Path extends string, Who extends Access, Body, Query> extends Address<
  Path,
  Who
> {
  body?: Schema<Body>;
  query?: Schema<Query>;
  /** What it returns is the answer, with status 200; nothing at all answers 204. */
  handle(
    call: Exchange<CallerByAccess[Who]> & {
      params: Record<ParamName<Path>, string>;
      body: Body;
      query: Query;
    },
  ): Promise<unknown>;
}

export interface Route extends Address<string, Access> {
  run(exchange: Exchange<Caller | null>): Promise<unknown>;
}

/** A row of the route table. The caller is checked against `access` before the body is read. */
export function route<Path extends string, Who extends Access, Body = unknown, Query = unknown>({
  body,
  query,
  handle,
  ...address
}: Definition<Path, Who, Body, Query>): Route {
  return {
    ...address,
    run: async ({ caller, request, ...rest }) =>
      handle({
        ...rest,
        request,
        caller: caller as CallerByAccess[Who],
        params: request.params as Record<ParamName<Path>, string>,
        body: body ? parseInput(body, request.body) : (request.body as Body),
        query: query ? parseInput(query, request.query) : (request.query as Query),
      }),
  };
}
