import type { TransactionScope } from '../../src/database/transaction.ts';
import { createUser, type NewUser } from '../../src/modules/users/create-user.ts';
import type { User } from '../../src/modules/users/users.ts';

export const TEST_LOGINS = {
  student: 'student@example.com',
  faculty: 'faculty@example.com',
  admin: 'admin@example.com',
};

const CLASSMATE_NAMES = [
  'Rohan Tandel',
  "Zoë D'Souza",
  'Imran Shaikh',
  'Gurpreet Singh',
  'Vishnu Pillai',
  'Sourav Das',
  'Ankit Yadav',
  'Joel Fernandes',
  'Karthik Subramanian',
  'Neha Kulkarni',
  'Deepak Rawat',
  'Mohammed Faizal',
  'Venkata Satya Narayana Murthy Chodipilli',
  'Pranav Joshi',
  'Sneha Menon',
  'Harish Koli',
  'Manoj Behera',
  'Tenzin',
  'Aditya Chauhan',
  'Nikhil Shetty',
  'Farhan Ansari',
  'Ritu Thakur',
  'Jomon Varghese',
  'Suraj Patil',
];
const REFERRED_CLASSMATE_COUNT = 8;

export interface SeedUsers {
  student: User;
  faculty: User;
  admin: User;
  classmates: User[];
}

export async function seedUsers(transaction: TransactionScope): Promise<SeedUsers> {
  function createVerifiedUser(newUser: NewUser): Promise<User> {
    const privacyAcceptedAt = transaction.clock.now();
    return createUser(transaction, { emailStatus: 'verified', privacyAcceptedAt, ...newUser });
  }

  const student = await createVerifiedUser({
    email: TEST_LOGINS.student,
    fullName: 'Arjun Nair',
    dob: '1996-04-12',
    mobile: '+919123456789',
    indosNo: '18NM1234',
    cdcNo: 'MUM 284517',
    acceptsOffers: true,
  });
  const faculty = await createVerifiedUser({
    email: TEST_LOGINS.faculty,
    role: 'faculty',
    fullName: 'Capt. Vikram Rao',
    dob: '1971-09-03',
  });
  const admin = await createVerifiedUser({
    email: TEST_LOGINS.admin,
    role: 'admin',
    fullName: 'Meera Iyer',
    dob: '1985-01-22',
  });

  const classmates: User[] = [];
  for (const [index, fullName] of CLASSMATE_NAMES.entries()) {
    const classmate = await createVerifiedUser({
      fullName,
      email: `seafarer${index + 1}@example.com`,
      mobile: `+9190000000${10 + index}`,
      dob: `${1980 + index}-06-15`,
      indosNo: index % 6 === 5 ? null : `${10 + index}GL${4100 + index}`,
      referredBy: index < REFERRED_CLASSMATE_COUNT ? student.id : null,
    });
    classmates.push(classmate);
  }
  return { student, faculty, admin, classmates };
}
