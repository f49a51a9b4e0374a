/** A failure whose message is written for the user. Any other error's text stays off the screen. */
export class UserError extends Error {}

/** The free tier does not allow this; the Upgrade sheet shows the message. */
export class TierError extends UserError {}
