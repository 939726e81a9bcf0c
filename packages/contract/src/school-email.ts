const NOT_FOR_STUDENTS = new Set(['alumni', 'staff']);

/** Why an address cannot verify a student of this school, or undefined if it can. */
export function schoolEmailProblem(
  email: string,
  school: { name: string; emailDomains: readonly string[] },
): string | undefined {
  const { name, emailDomains } = school;
  if (emailDomains.length === 0) return `We do not know a student email address for ${name} yet.`;

  const host = email.slice(email.lastIndexOf('@') + 1).toLowerCase();
  if (!emailDomains.some((domain) => host === domain || host.endsWith(`.${domain}`))) {
    return `Use your school address, which ends in ${emailDomains.join(' or ')}.`;
  }
  if (host.split('.').some((label) => NOT_FOR_STUDENTS.has(label))) {
    return 'Staff and alumni addresses cannot verify a student. Use your student address.';
  }
  return undefined;
}
