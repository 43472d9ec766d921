CREATE TYPE post_kind AS ENUM ('news', 'blog', 'offer');

CREATE TABLE posts (
  id uuid PRIMARY KEY DEFAULT generate_id(),
  kind post_kind NOT NULL,
  title text NOT NULL,
  summary text NOT NULL,
  body text NOT NULL,
  image_key text,
  image_media_type text CHECK ((image_key IS NULL) = (image_media_type IS NULL)),
  published_at timestamptz NOT NULL,
  offer_end_date date CHECK (kind = 'offer' OR offer_end_date IS NULL),
  announced_at timestamptz
);
CREATE INDEX posts_published ON posts (published_at, id);
CREATE INDEX posts_by_kind ON posts (kind, published_at, id);

ALTER TABLE institute
  ADD COLUMN introduction text,
  ADD COLUMN certification text,
  ADD COLUMN faculty text,
  ADD COLUMN facilities text,
  ADD COLUMN placement_record text,
  ADD COLUMN founding_year integer,
  ADD COLUMN graduate_count integer CHECK (graduate_count >= 0),
  ADD COLUMN placement_percent integer CHECK (placement_percent BETWEEN 0 AND 100);
