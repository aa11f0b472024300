export const MEMBER_CALLABLES = {};
