import { randomUUID } from 'node:crypto';
import { SOURCE_LANGUAGE } from '#domain/locales/texts.js';
import { codeRequestSchema } from '#domain/records/access.js';
import { members } from '#domain/records/members.js';
import { workspaces } from '#domain/records/workspaces.js';
import { systemOf } from '../../core/db/transaction.js';
import { parse } from '../../core/http/validation.js';
import { composeApprovalEmail, composeRejectionEmail, composeSuspensionEmail } from './emails.js';

const SELECT_PENDING_REQUESTS = `
  select email, name, business_name as business, apartment_count as apartments, created_at as asked
  from access_requests where status = 'pending' order by created_at`;

const SELECT_OWNED_WORKSPACES = `
  select m.workspace_id, m.language from member_access a join members m using (id)
  where a.email = $1 and m.role = 'owner'`;

/** Creates the workspace and its owner for a row of `access_requests`. */
export function createWorkspace(store, { name, business_name: businessName, email }) {
  const [id, ownerId] = [randomUUID(), randomUUID()];
  return store.write(systemOf(id), async (tx) => {
    await tx.create(workspaces, { id, name: businessName, ownerId });
    await tx.create(members, { id: ownerId, email, displayName: name, role: 'owner' });
  });
}

/** The operator's commands. `approve`, `reject` and `suspend` resolve to `{ email, isNotified }`. */
export function createOperator({ config, db, store, adapters }) {
  const setWorkspaceStatus = (workspaceIds, status) =>
    Promise.all(
      workspaceIds.map((id) => store.write(systemOf(id), (tx) => tx.update(workspaces, id, { status }))),
    );

  const setRequestStatus = (email, status) =>
    db.owner.query('update access_requests set status = $2 where email = $1', [email, status]);

  /** Makes a command from `decide`, which applies the decision and returns the email that announces it. */
  const defineCommand = (decide) => async (typedEmail) => {
    const { email } = parse(codeRequestSchema, { email: typedEmail ?? '' });
    const [request] = (await db.owner.query('select * from access_requests where email = $1', [email])).rows;
    // After an ownership transfer, one address can own several.
    const { rows: ownerRows } = await db.owner.query(SELECT_OWNED_WORKSPACES, [email]);
    const workspaceIds = ownerRows.map((row) => row.workspace_id);
    if (!request && workspaceIds.length === 0) throw new Error(`${email} has not asked for access.`);
    const language = ownerRows[0]?.language ?? request?.language ?? SOURCE_LANGUAGE;
    const content = await decide({ email, request, workspaceIds, language });
    const { outcome } = await adapters.serverMail.send({ to: email, branded: true, ...content });
    return { email, isNotified: outcome === 'accepted' };
  };

  return {
    listRequests: async () => (await db.owner.query(SELECT_PENDING_REQUESTS)).rows,

    /** Also lifts a suspension. */
    approve: defineCommand(async ({ email, request, workspaceIds, language }) => {
      await (workspaceIds.length > 0
        ? setWorkspaceStatus(workspaceIds, 'active')
        : createWorkspace(store, request));
      await setRequestStatus(email, 'approved');
      return composeApprovalEmail(language, { publicUrl: config.publicUrl });
    }),

    reject: defineCommand(async ({ email, workspaceIds, language }) => {
      if (workspaceIds.length > 0) throw new Error(`${email} already has a workspace. Suspend it instead.`);
      await setRequestStatus(email, 'rejected');
      return composeRejectionEmail(language);
    }),

    suspend: defineCommand(async ({ email, workspaceIds, language }) => {
      if (workspaceIds.length === 0) throw new Error(`${email} owns no workspace.`);
      await setWorkspaceStatus(workspaceIds, 'suspended');
      return composeSuspensionEmail(language);
    }),
  };
}
