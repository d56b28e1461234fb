import type { Connection } from './Connection';

export const USER_MAX_CONNECTION_COUNT = 20;

/** The sockets that this process holds, by user. */
export class ConnectionRegistry {
  /** Oldest first. */
  private readonly connectionsByUserId = new Map<string, Connection[]>();

  /** At the limit, closes the user's oldest connection, which is the most likely to be dead. */
  addConnection(connection: Connection): void {
    const connections = [...this.getConnections(connection.userId), connection];
    if (connections.length > USER_MAX_CONNECTION_COUNT) {
      connections.shift()?.closeSocket('tooManyConnections');
    }
    this.connectionsByUserId.set(connection.userId, connections);
  }

  removeConnection(connection: Connection): void {
    const connections = this.getConnections(connection.userId).filter(
      other => other !== connection,
    );
    if (connections.length > 0) {
      this.connectionsByUserId.set(connection.userId, connections);
    } else {
      this.connectionsByUserId.delete(connection.userId);
    }
  }

  getConnections(userId: string): Connection[] {
    return this.connectionsByUserId.get(userId) ?? [];
  }

  getAllConnections(): Connection[] {
    return [...this.connectionsByUserId.values()].flat();
  }
}
