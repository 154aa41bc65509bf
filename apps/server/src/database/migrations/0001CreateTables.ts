import { type Migration, sql } from 'kysely';

export const createTablesMigration: Migration = {
  async up(database) {
    await sql`
      create table accounts (
        id uuid primary key,
        billing_token uuid not null unique default gen_random_uuid(),
        sync_epoch uuid not null default gen_random_uuid(),
        change_count bigint not null default 0,
        used_bytes bigint not null default 0 check (used_bytes >= 0),
        recovery_code_hash text unique,
        cloud_data_deleted_at timestamptz
      );

      create table devices (
        id uuid primary key default gen_random_uuid(),
        secret_hash text not null unique,
        account_id uuid references accounts on delete set null
      );
      create index on devices (account_id);

      create table documents (
        account_id uuid not null references accounts on delete cascade,
        doc_id uuid not null,
        version bigint not null,
        is_deleted boolean not null,
        type text not null,
        title text not null,
        created_at text not null,
        updated_at text not null,
        format_version integer not null,
        content text not null,
        thumbnail bytea,
        asset_hashes text[] not null,
        byte_count integer not null,
        primary key (account_id, doc_id)
      );
      create index on documents (account_id, version);

      create table mutations (
        account_id uuid not null,
        doc_id uuid not null,
        device_id uuid not null,
        mutation_id uuid not null,
        version bigint not null,
        primary key (account_id, doc_id, device_id),
        foreign key (account_id, doc_id) references documents on delete cascade
      );

      create table assets (
        account_id uuid not null references accounts on delete cascade,
        hash text not null,
        mime_type text not null,
        bytes bytea not null,
        byte_count integer not null,
        primary key (account_id, hash)
      );

      -- PNG and JPEG data is already compressed.
      alter table documents alter thumbnail set storage external;
      alter table assets alter bytes set storage external;

      create table purchases (
        store text not null,
        purchase_id text not null,
        account_id uuid not null references accounts on delete cascade,
        product_id text not null,
        is_trial boolean not null,
        expires_at timestamptz,
        is_final boolean not null,
        checked_at timestamptz not null,
        primary key (store, purchase_id)
      );
      create index on purchases (account_id);

      create table feedback (
        id uuid primary key,
        account_id uuid not null references accounts on delete cascade,
        contact text not null,
        body text not null,
        sent_at timestamptz
      );
      create index on feedback (account_id);

      create table rate_limit_counters (
        key text not null,
        window_ends_at timestamptz not null,
        request_count integer not null,
        primary key (window_ends_at, key)
      );
    `.execute(database);
  },
};
