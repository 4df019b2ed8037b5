const PASSWORD = 'demo-pharmacy';

export const DEMO_LOGINS = {
  owner: { name: 'Nirmal Shah', login: 'owner@example.com', password: PASSWORD },
  staff: { name: 'Sunita Yadav', login: 'staff@example.com', password: PASSWORD },
};
