interface SearchableCourse {
  code: string;
  name: string;
}

function normalizeText(text: string): string {
  return text.toLowerCase().replace(/[^a-z\d]/g, '');
}

/** Keeps courses whose code or name has every word of `searchText`, ignoring case and punctuation. */
export function searchCourses<Course extends SearchableCourse>(
  courses: Course[],
  searchText: string,
): Course[] {
  const words = searchText.toLowerCase().split(/[\s,.'’()/-]+/);
  return courses.filter((course) => {
    const text = `${normalizeText(course.code)} ${normalizeText(course.name)}`;
    return words.every((word) => text.includes(word));
  });
}
