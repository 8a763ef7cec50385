import { LANGUAGES } from "@/src/domain/language";
import { getTestTopic, TEST_TOPICS } from "@/src/domain/testTopics";

describe("test topics", () => {
  it.each(LANGUAGES)("has at least 20 distinct topics in %s", (language) => {
    expect(new Set(TEST_TOPICS.map((topic) => topic[language])).size).toBeGreaterThanOrEqual(20);
  });

  it("follows each topic with one of another category", () => {
    const repeatedCategories = TEST_TOPICS.filter(
      ({ category }, index) => getTestTopic(index + 1).category === category,
    );

    expect(repeatedCategories).toEqual([]);
  });

  it("returns to the first topic after the last", () => {
    expect(getTestTopic(TEST_TOPICS.length)).toBe(TEST_TOPICS[0]);
  });
});
