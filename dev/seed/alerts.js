export async function seedAlerts(_, { owner, manager, greeter }) {
  await owner.patch(`/workspaces/${owner.workspaceId}`, {
    alertRecipients: { [manager.memberId]: ['sms'], [greeter.memberId]: ['email'] },
  });
}
