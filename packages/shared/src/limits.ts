export const MAX_BODY_BYTES = 256 * 1024;
export const MAX_POINT_CHARS = 1024;
export const MAX_RECORD_CHARS = 48 * 1024;
export const MAX_INVITE_CHARS = 200 * 1024;

export const MAX_POINTS_PER_BATCH = 100;
export const POINTS_PER_PAGE = 500;
export const RECORDS_PER_PAGE = 200;
export const MAX_RECORD_PAGE_CHARS = 1024 * 1024;

export const MAX_CIRCLES_PER_DEVICE = 10;
export const MAX_OPEN_INVITES = 20;
export const MAX_HOLDS_PER_MEMBER = 500;
/** Of all of a circle's cards and rotations, which one snapshot may have to carry. */
export const MAX_TRUST_BYTES = 4 * 1024 * 1024;

/** Of one device. A phone has one in flight for each lane of its outbox. */
export const MAX_ACTS_IN_FLIGHT = 8;
export const MAX_REQUESTS_IN_FLIGHT = 32;
