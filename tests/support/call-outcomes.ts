/** Resolves to 'success' or the Refusal's reason. Any other error is rethrown. */
export async function getOutcome(call) {
  try {
    await call;
    return 'success';
  } catch (error) {
    if (error.name !== 'Refusal') throw error;
    return error.reason;
  }
}

/** For example `{ success: 1, inviteNotValid: 49 }`. */
export async function countOutcomes(calls) {
  const counts = {};
  for (const outcome of await Promise.all(calls.map(getOutcome))) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
