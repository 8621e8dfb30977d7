/** Replaces the active goal. Runs hold their own copy of its values, so no earlier goal is kept. */
export function saveGoal(connection, goal) {
  return connection.withTransactionAsync(async () => {
    await connection.runAsync('DELETE FROM goals');
    await connection.runAsync(
      `INSERT INTO goals (id, distanceKm, targetSeconds, paceSecPerKm, createdAt)
       VALUES (?, ?, ?, ?, ?)`,
      [goal.id, goal.distanceKm, goal.targetSeconds, goal.paceSecPerKm, goal.createdAt],
    );
  });
}

export function getActiveGoal(connection) {
  return connection.getFirstAsync('SELECT * FROM goals');
}
