export const COMMUNITY_SQL = `
CREATE TYPE offer_kind AS ENUM ('percent', 'flat');

-- An offer outlives its post, because repricing an order uses the offers valid at its placement.
CREATE TABLE offers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  store_id uuid NOT NULL REFERENCES stores,
  kind offer_kind NOT NULL,
  value bigint NOT NULL CHECK (value > 0 AND (kind = 'flat' OR value <= 100)),
  min_order_minor bigint NOT NULL CHECK (min_order_minor >= 0),
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  ended_at timestamptz(3)
);
CREATE INDEX offers_by_store ON offers (store_id, expires_at);

CREATE TABLE user_blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX user_blocks_by_blocked_user ON user_blocks (blocked_id);

CREATE TABLE groups (
  id uuid PRIMARY KEY,
  request_hash text NOT NULL,
  name text NOT NULL,
  description text NOT NULL,
  -- The scale rounds to about 110 m, because a group is usually created at its admin's home.
  lat numeric(5, 3) NOT NULL,
  lng numeric(6, 3) NOT NULL,
  invite_code text NOT NULL UNIQUE,
  member_count integer NOT NULL DEFAULT 0 CHECK (member_count >= 0),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX groups_by_location ON groups (lat, lng);

-- The member with the lowest sequence_number is the admin.
CREATE TABLE group_members (
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  -- No cascade: account deletion first leaves each group, which maintains member_count.
  user_id uuid NOT NULL REFERENCES users,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, group_id)
);
CREATE INDEX group_members_by_group ON group_members (group_id, sequence_number);

CREATE TABLE group_join_requests (
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, group_id)
);
CREATE INDEX group_join_requests_by_group ON group_join_requests (group_id, sequence_number);

-- With a group_id the post is in that group's feed, and store_id only names its publisher.
CREATE TABLE posts (
  id uuid PRIMARY KEY,
  request_hash text NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  store_id uuid REFERENCES stores,
  group_id uuid REFERENCES groups ON DELETE CASCADE,
  text text NOT NULL,
  offer_id uuid REFERENCES offers,
  created_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  CHECK (store_id IS NOT NULL OR (group_id IS NOT NULL AND offer_id IS NULL))
);
CREATE INDEX posts_by_store_feed ON posts (store_id, sequence_number)
  WHERE group_id IS NULL AND deleted_at IS NULL;
CREATE INDEX posts_by_group_feed ON posts (group_id, sequence_number)
  WHERE group_id IS NOT NULL AND deleted_at IS NULL;
CREATE INDEX posts_by_store ON posts (store_id) WHERE store_id IS NOT NULL;
CREATE INDEX posts_by_group ON posts (group_id) WHERE group_id IS NOT NULL;
CREATE INDEX posts_by_author ON posts (author_id);

CREATE TABLE post_photos (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  photo_index smallint NOT NULL,
  media_id uuid NOT NULL REFERENCES media ON DELETE CASCADE,
  PRIMARY KEY (post_id, photo_index)
);
CREATE INDEX post_photos_by_media ON post_photos (media_id);

CREATE TABLE comments (
  id uuid PRIMARY KEY,
  request_hash text NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX comments_by_post ON comments (post_id, sequence_number) INCLUDE (author_id);
CREATE INDEX comments_by_author ON comments (author_id);

CREATE TYPE report_target_type AS ENUM ('post', 'comment', 'message', 'store', 'group');
CREATE TYPE report_reason AS ENUM ('spam', 'fraud', 'abuse', 'prohibited', 'other');
CREATE TYPE report_resolution AS ENUM ('dismissed', 'removed');

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  target_type report_target_type NOT NULL,
  target_id uuid NOT NULL,
  reason report_reason NOT NULL,
  note text NOT NULL,
  -- A copy of the target, so that its author cannot hide it from the operator by deleting it.
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  content_text text NOT NULL,
  photo_urls text[] NOT NULL,
  created_at timestamptz(3) NOT NULL,
  resolution report_resolution,
  resolved_at timestamptz(3),
  CHECK ((resolution IS NULL) = (resolved_at IS NULL))
);
CREATE UNIQUE INDEX open_reports_by_target ON reports (target_id, target_type, reporter_id)
  WHERE resolved_at IS NULL;
CREATE INDEX reports_by_reporter ON reports (reporter_id);
CREATE INDEX reports_by_author ON reports (author_id);
`;
