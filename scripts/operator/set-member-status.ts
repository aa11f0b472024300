import { parseArgs } from 'node:util';

import { REQUEST_SCHEMAS } from '@domain/callables';

import { changeMemberStatus } from '../../functions/src/members/member-status';
import { parseArgument, runOperatorCommand } from './run-operator-command';

const { shape } = REQUEST_SCHEMAS.setMemberStatus;

runOperatorCommand(async (context) => {
  const { positionals } = parseArgs({ allowPositionals: true });
  const status = parseArgument('STATUS', shape.status, positionals[0]);
  const memberId = parseArgument('MEMBER_ID', shape.memberId, positionals[1]);
  const { members, accounts } = context.collections;

  await changeMemberStatus(context, { memberId, status }, async (transaction) => {
    const member = (await transaction.get(members.doc(memberId))).data();
    if (!member || member.status === 'deleting') {
      throw new Error(`There is no member with the id ${memberId}.`);
    }
    transaction.update(accounts.doc(memberId), {
      deactivated_by_operator: status === 'deactivated',
    });
  });
  return [`Member ${memberId} is ${status}.`];
});
