const PASSWORD = 'demo-pharmacy';

export const DEMO_LOGINS = {
  owner: {
    name: 'Rakesh Gupta',
    phone: '9000000001',
    email: 'owner@example.com',
    password: PASSWORD,
  },
  staff: {
    name: 'Sunita Yadav',
    phone: '9000000002',
    email: 'staff@example.com',
    password: PASSWORD,
  },
};
