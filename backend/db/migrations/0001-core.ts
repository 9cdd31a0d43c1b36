import { randomUUID } from 'node:crypto';
import { sql, type Kysely } from 'kysely';

// Plain SQL that SQLite and PostgreSQL read alike.
const ACCOUNTS = [
  `create table "server" ("id" text primary key)`,
  `create table "users" (
    "id" text primary key,
    "role" text not null,
    "authSubject" text not null unique,
    "createdAt" text not null
  )`,
  `create table "therapists" (
    "userId" text primary key references "users" on delete cascade,
    "displayName" text not null,
    "practiceName" text,
    "changeToken" text not null
  )`,
  `create table "patients" (
    "id" text primary key,
    "therapistId" text not null references "therapists",
    "userId" text unique references "users" on delete set null,
    "pseudonym" text not null,
    "severity" text not null,
    "apraxia" integer not null,
    "interests" text not null,
    "layoutSide" text not null,
    "mouthAnimation" integer not null,
    "createdAt" text not null
  )`,
  `create index "patientsByTherapist" on "patients" ("therapistId")`,
  `create table "consents" (
    "patientId" text not null references "patients" on delete cascade,
    "version" integer not null,
    "givenAt" text not null,
    primary key ("patientId", "version")
  )`,
  `create table "invites" (
    "codeHash" text primary key,
    "patientId" text not null references "patients" on delete cascade,
    "expiresAt" text not null,
    "redeemedAt" text,
    "redeemedBy" text
  )`,
  `create index "invitesByPatient" on "invites" ("patientId")`,
  `create table "signInCodes" (
    "id" text primary key,
    "addressHash" text not null,
    "codeHash" text not null,
    "expiresAt" text not null
  )`,
  `create index "signInCodesByAddress" on "signInCodes" ("addressHash")`,
  `create table "devices" (
    "id" text primary key,
    "userId" text not null references "users" on delete cascade,
    "fingerprint" text,
    "name" text,
    "pairedAt" text not null,
    "lastSeenAt" text not null,
    unique ("userId", "fingerprint")
  )`,
  `create table "tokens" (
    "hash" text primary key,
    "deviceId" text not null references "devices" on delete cascade,
    "kind" text not null,
    "parentHash" text,
    "expiresAt" text not null
  )`,
  `create index "tokensByDevice" on "tokens" ("deviceId")`,
  `create table "goneTokens" ("hash" text primary key)`,
  `create table "rateLimits" (
    "key" text primary key,
    "count" integer not null,
    "resetsAt" text not null
  )`,
  `create table "deletionRequests" (
    "id" text primary key,
    "patientId" text not null unique,
    "requestedAt" text not null,
    "status" text not null,
    "startedAt" text
  )`,
];

const PRACTICE = [
  `create table "practiceSets" (
    "id" text primary key,
    "therapistId" text not null references "therapists",
    "patientId" text references "patients" on delete cascade,
    "name" text not null,
    "area" text not null,
    "difficulty" integer not null,
    "distractors" integer not null,
    "itemIds" text not null,
    "waitingItemIds" text not null,
    "vetoes" text not null,
    "status" text not null,
    "revision" integer not null,
    "createdAt" text not null,
    "updatedAt" text not null
  )`,
  `create index "setsByTherapist" on "practiceSets" ("therapistId")`,
  `create index "setsByPatient" on "practiceSets" ("patientId", "status")`,
  `create table "sessions" (
    "id" text primary key,
    "patientId" text not null references "patients" on delete cascade,
    "setId" text not null,
    "startedAt" text not null,
    "endedAt" text,
    "lastActivityAt" text not null,
    "activeSeconds" integer not null,
    "state" text not null,
    "revision" integer not null,
    "repeat" integer not null,
    "setRevision" integer not null,
    "area" text not null,
    "difficulty" integer not null,
    "choiceCount" integer not null
  )`,
  `create index "sessionsByPatient" on "sessions" ("patientId", "lastActivityAt")`,
  `create index "sessionsBySet" on "sessions" ("setId", "startedAt")`,
  `create table "attempts" (
    "id" text primary key,
    "sessionId" text not null references "sessions" on delete cascade,
    "itemId" text not null,
    "questionId" text,
    "correct" integer not null,
    "helpsUsed" text not null,
    "tries" integer not null,
    "responseMs" integer not null,
    "answeredAt" text not null,
    "day" text not null,
    "optionCount" integer not null
  )`,
  `create index "attemptsBySession" on "attempts" ("sessionId")`,
  `create table "sessionDays" (
    "sessionId" text not null references "sessions" on delete cascade,
    "day" text not null,
    "patientId" text not null,
    "seconds" integer not null,
    "attempts" integer not null,
    "correct" integer not null,
    "scored" integer not null,
    "firstTry" integer not null,
    "firstTryUnaided" integer not null,
    "helped" integer not null,
    primary key ("sessionId", "day")
  )`,
  `create index "sessionDaysByPatient" on "sessionDays" ("patientId", "day", "seconds")`,
  `create table "itemOutcomes" (
    "patientId" text not null references "patients" on delete cascade,
    "area" text not null,
    "itemId" text not null,
    "recent" text not null,
    primary key ("patientId", "area", "itemId")
  )`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of [...ACCOUNTS, ...PRACTICE]) {
    await sql.raw(statement).execute(db);
  }
  await sql`insert into "server" ("id") values (${randomUUID()})`.execute(db);
}
