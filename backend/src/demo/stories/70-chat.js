const ROTA = 'Day,Early,Late\nMonday,Mia,Emre\nTuesday,Layla,Jonas\nWednesday,Emre,Mia\n';

/** Each line is `[person, text, attachments]`. Whoever writes has read what came before. */
async function converse(starter, others, title, lines) {
  const { id } = await starter.post('/conversations', { memberIds: others.map((other) => other.id), title });
  for (const [person, text, attachments] of lines) {
    await person.post(`/conversations/${id}/read`);
    await person.post(`/conversations/${id}/messages`, { text, attachments });
  }
}

export default async function chat({ retail, hospital }) {
  const { admin, manager, storeManager, member, layla, emre, jonas, partner } = retail.people;

  await converse(admin, [manager], null, [
    [admin, 'Are all stores ready for the stocktake on Friday?'],
    [manager, 'All but Porto. I am calling Inês this afternoon.'],
  ]);
  await converse(manager, [partner], null, [
    [manager, 'The dairy cabinet in Hamburg is at 9 °C again. Can you send someone today?'],
    [partner, 'Yes, I can be there at 14:00. Please move the stock to the cold room until then.'],
  ]);
  await converse(member, [layla], null, [
    [member, 'Could you take my Saturday morning? I can do your Tuesday.'],
    [layla, 'Yes, that works for me.'],
    [member, 'Thank you! I will tell Sabine.'],
    [layla, 'عفواً 🙂'],
  ]);
  await converse(storeManager, [member, layla, emre, jonas, manager], 'Store 12 team', [
    [storeManager, "Here is next week's rota.", [await storeManager.upload('rota-store-12.csv', ROTA)]],
    [member, 'Thanks. Layla and I swapped Saturday and Tuesday.'],
    [emre, 'The delivery is early, the lorry is at the ramp now.'],
    [jonas, 'On my way, two minutes.'],
  ]);

  const { manager: priya, member: tom, grace } = hospital.people;
  await converse(priya, [tom, grace], 'Handover', [
    [grace, 'Theatre 2 is running 30 minutes late.'],
    [priya, 'Noted. Tom, could you let the porters know?'],
  ]);
}
