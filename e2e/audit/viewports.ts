export const SMALL_VIEWPORT = { width: 360, height: 760 };

// Tall, so that a screenshot also shows what a phone has to scroll to.
export const LARGE_VIEWPORT = { width: 430, height: 1500 };
