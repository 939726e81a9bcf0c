import { PASSWORD, type Student } from '@coursemate/server/testing';
import { expect, type Page } from '@playwright/test';

/** One student's browser. Finds things as they would: by role and name, among what is on show. */
export class Phone {
  readonly page: Page;
  readonly origin: string;

  constructor(page: Page, origin: string) {
    this.page = page;
    this.origin = origin;
  }

  open(path = '') {
    return this.page.goto(`${this.origin}/app/${path}`);
  }

  role(role: Parameters<Page['getByRole']>[0], name?: string | RegExp) {
    return this.page.getByRole(role, { name, exact: true });
  }

  button(name: string | RegExp) {
    return this.role('button', name);
  }

  heading(name: string | RegExp) {
    return this.role('heading', name);
  }

  field(label: string) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** A post or a message. */
  item(text: string | RegExp) {
    return this.role('article').filter({ hasText: text });
  }

  tab(name: 'Feed' | 'Groups' | 'Create' | 'Chats' | 'Profile') {
    return this.role('navigation').getByRole('button', { name });
  }

  tap(name: string | RegExp) {
    return this.button(name).click();
  }

  follow(text: string) {
    return this.role('link').filter({ hasText: text }).first().click();
  }

  async enterCredentials({ email, password }: Pick<Student, 'email' | 'password'>) {
    await this.field('Email').fill(email);
    await this.field('Password').fill(password);
    await this.tap('Sign in');
  }

  async signIn(student: Pick<Student, 'email' | 'password'>, path = '') {
    await this.open(path);
    await this.enterCredentials(student);
    await expect(this.button('Forgot your password?')).toBeHidden();
  }

  async signUp(email: string) {
    await this.open();
    await this.tap('Create an account');
    await this.field('Email').fill(email);
    await this.field('Password').fill(PASSWORD);
    await this.role('radio', '18 or older').click();
    await this.role('checkbox', 'I accept the terms and rules').click();
    await this.tap('Create account');
  }

  async pickSchool(query: string, name: string) {
    await this.field('Search schools').fill(query);
    // Until the results catch up, the row under a finger may become another school.
    await expect(this.role('progressbar', 'Working')).toBeHidden();
    await this.button(new RegExp(`^${name}`))
      .first()
      .click();
  }

  async pickSuggestion(field: 'faculty' | 'course', typed: string, choice: string | RegExp) {
    await this.tap(`Choose your ${field}`);
    await this.field('Search, or type your own').fill(typed);
    await this.tap(choice);
  }

  async tick(...names: string[]) {
    for (const name of names) await this.role('checkbox', name).click();
  }

  /** Every step up to the school email, for a student of the University of Nigeria. */
  async completeProfile(name: string) {
    await this.field('Your name').fill(name);
    await this.tap('Continue');
    await this.pickSchool('unn', 'University of Nigeria');
    await this.tap('Continue');
    await this.pickSuggestion('faculty', 'comput', 'Computing');
    await this.pickSuggestion('course', 'computer sci', 'Computer Science');
    await this.role('radio', '200').click();
    await this.tap('Continue');
    await this.tick('Afrobeats', 'Football', 'Coding');
    await this.tap('Continue');
    await this.tick('Raise my CGPA');
    await this.tap('Continue');
    await this.role('radio', /^Practice/).click();
    await this.tap('Continue');
  }

  async enterCode(code: string) {
    await this.field('6-digit code').fill(code);
    await this.tap('Verify');
  }

  async post(text: string) {
    await this.tab('Create').click();
    await this.field('Your post').fill(text);
    await this.tap('Post');
    await expect(this.item(text)).toBeVisible();
    await expect(this.page).toHaveURL(`${this.origin}/app/`);
  }

  /** The texts of the posts or messages on show, from the top of the screen down. */
  itemsFromTop() {
    return this.role('article').evaluateAll((items) =>
      items
        .toSorted((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((item) => item.textContent),
    );
  }

  async send(text: string) {
    await this.field('Message').fill(text);
    await this.tap('Send');
  }

  mark(text: string, state: 'Sending' | 'Sent' | 'Not sent') {
    return this.item(text).getByRole('img', { name: state, exact: true });
  }

  /** Scrolls the list on show until something comes into view. */
  async scrollTo(text: string | RegExp, direction: 'up' | 'down' = 'down') {
    await this.page.mouse.move(180, 370);
    await expect(async () => {
      await this.page.mouse.wheel(0, direction === 'down' ? 400 : -400);
      await expect(this.item(text)).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0], timeout: 60_000 });
  }
}
