export async function freezeAccount(member) {
  await member.post('/account-freeze').expect(200);
  return member;
}
