/** A reason not to start that the operator can fix, shown without a stack trace. */
export class StartupError extends Error {}
