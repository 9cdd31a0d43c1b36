import { sql, type Kysely } from 'kysely';

const STATEMENTS = [
  `create table "library" ("version" text not null, "catalogueFingerprint" text not null)`,
  `insert into "library" values ('empty', '')`,
  `create table "libraryItems" (
    "id" text primary key,
    "position" integer not null,
    "entry" text not null,
    "retired" integer not null
  )`,
  `create table "importedMedia" (
    "itemId" text not null references "libraryItems",
    "field" text not null,
    "key" text not null,
    "hasArticle" integer not null,
    "credit" text not null,
    "licence" text not null,
    primary key ("itemId", "field")
  )`,
  // A patient's rows do not cascade: their files must be listed for erasing first.
  `create table "ownItems" (
    "id" text primary key,
    "therapistId" text not null references "therapists",
    "patientId" text references "patients",
    "item" text not null,
    "speechKey" text not null,
    "articleSpeechKey" text
  )`,
  `create index "ownItemsByTherapist" on "ownItems" ("therapistId")`,
  `create index "ownItemsByPatient" on "ownItems" ("patientId")`,
  `create table "uploads" (
    "key" text primary key,
    "therapistId" text not null references "therapists",
    "patientId" text references "patients",
    "kind" text not null,
    "createdAt" text not null
  )`,
  `create index "uploadsByPatient" on "uploads" ("patientId")`,
  `create table "attachments" (
    "therapistId" text not null references "therapists",
    "itemId" text not null,
    "field" text not null,
    "key" text not null references "uploads",
    primary key ("therapistId", "itemId", "field")
  )`,
  `create index "attachmentsByKey" on "attachments" ("key")`,
  `create table "removedUploads" ("key" text primary key)`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) {
    await sql.raw(statement).execute(db);
  }
}
